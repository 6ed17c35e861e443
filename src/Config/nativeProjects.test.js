import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { version } from "../../package.json";
import { buildConfig } from "./buildConfig";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");

const readProjectFile = name => readFileSync(path.join(PROJECT_DIRECTORY, name), "utf8");

const gradleScript = readProjectFile("android/app/build.gradle");
const infoPlist = readProjectFile("ios/Marginbook/Info.plist");
const xcodeProject = readProjectFile("ios/Marginbook.xcodeproj/project.pbxproj");
const fontFileNames = readdirSync(path.join(PROJECT_DIRECTORY, "assets/fonts")).filter(name =>
    name.endsWith(".ttf"),
);

test.each(["dropbox", "googleDrive"])("both apps register the %s redirect scheme", provider => {
    const [scheme] = buildConfig[provider].redirectUrl.split(":");

    expect(gradleScript).toContain(`appAuthRedirectScheme: "${scheme}"`);
    expect(infoPlist).toContain(`<string>${scheme}</string>`);
});

test.each(fontFileNames)("the iOS app bundles and registers %s", fileName => {
    expect(xcodeProject).toContain(`${fileName} in Resources`);
    expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

test("the iOS app has the version in package.json", () => {
    const versions = xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g);

    expect(new Set(versions)).toEqual(new Set([version]));
});
