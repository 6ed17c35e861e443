import { randomUUID } from "node:crypto";
import { createTestPlatform } from "../testing/createTestPlatform";
import { startFakeCloud } from "./startFakeCloud";

/**
 * Runs a fake cloud for the Jest file that calls this. The returned object gains the members of
 * `startFakeCloud` before the first test. Its `email` is a new account in each test, which
 * `createPlatform(overrides)` signs in to.
 */
export const setUpFakeCloud = options => {
    const cloud = {
        createPlatform: overrides =>
            createTestPlatform({
                config: cloud.config,
                oauth: cloud.createOauth(cloud.email),
                ...overrides,
            }),
    };

    beforeAll(async () => {
        Object.assign(cloud, await startFakeCloud(options));
    });
    beforeEach(() => {
        cloud.email = `${randomUUID()}@example.com`;
        cloud.clearFaults();
    });
    afterAll(() => cloud.close());

    return cloud;
};
