import { createNativeFileSystem } from "../../dev/testing/createNativeFileSystem";
import { createFiles } from "./createFiles";

test.each([
    ["android", "/app/documents"],
    ["ios", "/app/library/Application Support"],
])("on %s the database directory is %s", (os, expectedDirectory) => {
    expect(createFiles(createNativeFileSystem(os)).databaseDirectory).toBe(expectedDirectory);
});

describe.each(["android", "ios"])("on %s", os => {
    let files;
    let contents;

    beforeEach(() => {
        const fileSystem = createNativeFileSystem(os);
        files = createFiles(fileSystem);
        contents = fileSystem.contents;
    });

    test("bytes that are not UTF-8 survive a write and a read", async () => {
        const bytes = Uint8Array.of(0, 0xff, 0xfe, 0x80);

        await files.writeBytes("/a", bytes);

        await expect(files.readBytes("/a")).resolves.toEqual(bytes);
    });

    test("written and appended text is stored as UTF-8", async () => {
        await files.writeText("/a", "\ufeffCrème ");
        await files.appendText("/a", "🍮");

        expect(contents.get("/a")).toEqual(Buffer.from("\ufeffCrème 🍮"));
    });

    test("a lone surrogate is written as a replacement character", async () => {
        await files.writeText("/a", "Mug \ud83c");

        expect(contents.get("/a").toString()).toBe("Mug \ufffd");
    });

    test.each([
        ["longer than", [1, 2, 3], [1, 2]],
        ["shorter than", [1], [1]],
        ["empty despite", [], []],
    ])("readBytes returns a prefix of a file %s byteCount", async (_, stored, expected) => {
        contents.set("/a", Buffer.from(stored));

        await expect(files.readBytes("/a", 2)).resolves.toEqual(Uint8Array.from(expected));
    });

    test.each(["copy", "move"])("%s replaces an existing target", async operation => {
        contents.set("/source", Buffer.from("new")).set("/target", Buffer.from("old"));

        await files[operation]("/source", "/target");

        expect(contents.get("/target").toString()).toBe("new");
    });

    test.each(["copy", "move"])("%s of a missing source keeps the target", async operation => {
        contents.set("/target", Buffer.from("old"));

        await expect(files[operation]("/missing", "/target")).rejects.toThrow("/missing");

        expect(contents.get("/target").toString()).toBe("old");
    });

    test("remove accepts a missing file", async () => {
        await expect(files.remove("/missing")).resolves.toBeUndefined();
    });
});
