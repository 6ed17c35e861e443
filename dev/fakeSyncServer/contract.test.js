import { randomUUID } from "node:crypto";
import { createRequestSender } from "../../src/Api/createRequestSender";
import { createRevisionFeed } from "../../src/Api/createRevisionFeed";
import { createServerClient } from "../../src/Api/createServerClient";
import { addBearerToken } from "../../src/Api/httpMessages";
import { connectTestAccount } from "../fakeCloud/connectTestAccount";
import { setUpFakeCloud } from "../fakeCloud/setUpFakeCloud";
import { GO_SERVER_START_TIMEOUT_MS, startGoServer } from "../testing/startGoServer";
import { waitUntil } from "../testing/waitUntil";
import { startFakeSyncServer } from "./startFakeSyncServer";

const EARLIER = "2026-01-01T00:00:00.000Z";
const LATER = "2026-01-01T00:00:00.001Z";

const cloud = setUpFakeCloud();

const createRecord = overrides => ({
    ...{ table: "sales", id: "1", updatedAt: EARLIER, deviceId: "a", deleted: false, fields: {} },
    ...overrides,
});

const expectRefusal = (call, code) => expect(call).rejects.toMatchObject({ code });

describe.each([
    ["the fake", startFakeSyncServer],
    ["the Go server", () => startGoServer(cloud.baseUrl)],
])("%s", (_, startServer) => {
    let server, platform, session;

    const createClient = tokens => {
        const sendRequest = createRequestSender(platform);
        return createServerClient({
            serverUrl: server.baseUrl,
            sendRequest: request => sendRequest(tokens ? addBearerToken(request, tokens) : request),
        });
    };

    const post = async (path, body) => (await createClient().POST(path, { body })).data;

    const getProof = async (email = cloud.email) => {
        const signInPlatform = cloud.createPlatform({ oauth: cloud.createOauth(email) });
        return (await connectTestAccount(signInPlatform, "dropbox")).getSignInProof();
    };

    const signIn = async email => post("/sessions", await getProof(email));

    const push = async (records, tokens = session) =>
        (await createClient(tokens).POST("/sync/push", { body: { records } })).data;

    const pull = async (query, tokens = session) => {
        const params = { query: { since: 0, ...query } };
        return (await createClient(tokens).GET("/sync/pull", { params })).data;
    };

    const pullIds = async query => (await pull(query)).records.map(record => record.id);

    beforeAll(async () => {
        server = await startServer();
    }, GO_SERVER_START_TIMEOUT_MS);
    afterAll(() => server.close());
    beforeEach(async () => {
        platform = cloud.createPlatform();
        session = await signIn();
    });

    describe("records", () => {
        test("a pushed record is pulled whole, unknown fields included", async () => {
            const record = createRecord({ fields: { name: "杯 🎁", future: { list: [1, null] } } });

            await push([record]);

            expect((await pull()).records).toEqual([record]);
        });

        test.each([
            ["later updatedAt", { updatedAt: LATER, deviceId: "A" }],
            ["greater deviceId in a tie", { deviceId: "b" }],
        ])("the %s wins in either order", async (__, version) => {
            const winners = ["1", "2"].map(id => createRecord({ ...version, id }));

            await push([winners[0], createRecord({ id: "2" })]);
            await push([createRecord({ id: "1" }), winners[1]]);

            expect((await pull()).records).toEqual(winners);
        });

        test("a repeated push changes nothing", async () => {
            const firstReply = await push([createRecord()]);

            expect(await push([createRecord()])).toEqual(firstReply);
        });

        test("the same id in two tables is two records", async () => {
            await push([createRecord(), createRecord({ table: "items" })]);

            expect(await pullIds()).toEqual(["1", "1"]);
        });

        test("a pull returns only what changed after its cursor", async () => {
            await push([createRecord({ id: "1" })]);
            const { revision, epoch } = await pull();

            await push([createRecord({ id: "2" })]);

            expect(await pullIds({ since: revision, epoch })).toEqual(["2"]);
        });

        test("pages follow each other without a gap", async () => {
            await push(["1", "2", "3"].map(id => createRecord({ id })));

            const firstPage = await pull({ limit: 2 });
            const lastPage = await pull({ limit: 2, since: firstPage.revision });

            expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
            const ids = [...firstPage.records, ...lastPage.records].map(record => record.id);
            expect(ids.sort()).toEqual(["1", "2", "3"]);
        });

        test("a pull leaves out the caller's records and moves past them", async () => {
            const { revision } = await push([createRecord()]);

            expect(await pull({ deviceId: "a" })).toMatchObject({ records: [], revision });
        });

        test("a cursor of another epoch starts from the beginning", async () => {
            const { revision } = await push([createRecord()]);

            expect(await pullIds({ since: revision, epoch: randomUUID() })).toEqual(["1"]);
        });

        test("a cursor beyond the revision starts a new epoch", async () => {
            const { revision, epoch } = await push([createRecord()]);

            const page = await pull({ since: revision + 1, epoch });

            expect(page.epoch).not.toBe(epoch);
            expect(page.records).toHaveLength(1);
        });

        test.each([{ updatedAt: "2026-01-01" }, { deviceId: "" }, { deleted: 1 }, { fields: [] }])(
            "a record with %j is rejected alone",
            async overrides => {
                const reply = await push([createRecord(), createRecord({ ...overrides, id: "2" })]);

                expect(reply.rejected).toMatchObject([{ index: 1, table: "sales", id: "2" }]);
                expect(await pullIds()).toEqual(["1"]);
            },
        );

        test("more than 5,000 records are refused", async () => {
            await expectRefusal(push(Array(5001).fill(createRecord())), "batch_too_large");
        });

        test("another account's records are invisible", async () => {
            await push([createRecord()], await signIn(`${randomUUID()}@example.com`));

            expect(await pullIds()).toEqual([]);
        });

        test("the WebSocket announces the revision of a push", async () => {
            const notices = [];
            const feed = createRevisionFeed({
                serverUrl: server.baseUrl,
                openWebSocket: platform.openWebSocket,
                onRevision: notice => notices.push(notice),
            });
            feed.open(session.accessToken);
            await waitUntil(feed.isLive);

            const { epoch, revision } = await push([createRecord()]);

            await waitUntil(() => notices.length > 1).finally(feed.close);
            expect(notices.at(-1)).toMatchObject({ epoch, revision });
        });
    });

    describe("sessions", () => {
        const renew = () => post("/sessions/renew", { refreshToken: session.refreshToken });

        test("an id token of another account is refused", async () => {
            const { idToken } = await getProof(`${randomUUID()}@example.com`);
            const proof = { ...(await getProof()), idToken };

            await expectRefusal(post("/sessions", proof), "reconnect_required");
        });

        test("an unreadable access token asks for renewal", async () => {
            await expectRefusal(pull({}, { accessToken: "unreadable" }), "renewal_required");
        });

        test("a renewed access token works", async () => {
            expect(await pull({}, await renew())).toMatchObject({ records: [] });
        });

        test("a revoked session asks to reconnect", async () => {
            await post("/sessions/revoke", { refreshToken: session.refreshToken });

            await expectRefusal(pull(), "reconnect_required");
            await expectRefusal(renew(), "reconnect_required");
        });

        test("every session of a deleted account is told so", async () => {
            await createClient(await signIn()).DELETE("/account");

            await expectRefusal(pull(), "account_deleted");
            await expectRefusal(renew(), "account_deleted");
        });

        test("a sign-in after a deletion starts empty, in a new epoch", async () => {
            const { epoch } = await push([createRecord()]);
            await createClient(session).DELETE("/account");

            const page = await pull({}, await signIn());

            expect(page.records).toEqual([]);
            expect(page.epoch).not.toBe(epoch);
        });
    });
});
