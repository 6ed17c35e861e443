// Builds each platform's release bundle with Metro, compiles it with hermesc, and fails if it
// contains development code.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

const PLATFORMS = ["android", "ios"];
const PROJECT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const DEVELOPMENT_MODULE_PATTERN = /^(dev|e2e)\/|^src\/.*\.test\.jsx?$/;
const HERMESC_BY_HOST = {
    darwin: "osx-bin/hermesc",
    linux: "linux64-bin/hermesc",
    win32: "win64-bin/hermesc.exe",
};

const require = createRequire(import.meta.url);

const getPackageFile = (packageName, ...segments) =>
    path.join(path.dirname(require.resolve(`${packageName}/package.json`)), ...segments);

const runCommand = (command, commandArguments) =>
    execFileSync(command, commandArguments, {
        cwd: PROJECT_DIRECTORY,
        stdio: ["ignore", "ignore", "inherit"],
    });

const buildBundle = (platform, bundlePath, sourceMapPath) =>
    runCommand(process.execPath, [
        getPackageFile("react-native", "cli.js"),
        "bundle",
        `--platform=${platform}`,
        "--entry-file=index.js",
        "--dev=false",
        // Release builds for Hermes are not minified either.
        "--minify=false",
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${path.dirname(bundlePath)}`,
    ]);

const compileBytecode = (bundlePath, bytecodePath) =>
    runCommand(getPackageFile("hermes-compiler", "hermesc", HERMESC_BY_HOST[process.platform]), [
        "-O",
        "-w",
        "-emit-binary",
        `-out=${bytecodePath}`,
        bundlePath,
    ]);

const listModulePaths = sourceMapPath =>
    JSON.parse(readFileSync(sourceMapPath, "utf8")).sources.map(source =>
        path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, "/"),
    );

const checkBundle = (platform, outputDirectory) => {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    const sourceMapPath = `${bundlePath}.map`;
    const bytecodePath = `${bundlePath}.hbc`;

    buildBundle(platform, bundlePath, sourceMapPath);
    const modulePaths = listModulePaths(sourceMapPath);
    // Without this, a change in the source map's path format would make the next check pass.
    if (!modulePaths.includes("index.js")) {
        throw new Error(`The ${platform} source map does not list index.js`);
    }
    const developmentPaths = modulePaths.filter(modulePath =>
        DEVELOPMENT_MODULE_PATTERN.test(modulePath),
    );
    if (developmentPaths.length > 0) {
        throw new Error(
            `The ${platform} bundle contains development modules: ${developmentPaths.join(", ")}`,
        );
    }

    compileBytecode(bundlePath, bytecodePath);
    const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
    console.log(`${platform}: ${modulePaths.length} modules, ${megabytes} MB of bytecode`);
};

const outputDirectory = mkdtempSync(path.join(tmpdir(), "marginbook-bundles-"));
try {
    PLATFORMS.forEach(platform => checkBundle(platform, outputDirectory));
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
} finally {
    rmSync(outputDirectory, { recursive: true, force: true });
}
