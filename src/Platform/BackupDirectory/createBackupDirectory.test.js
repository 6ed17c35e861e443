import { createNativeFileSystem } from "../../../dev/testing/createNativeFileSystem";
import { createCodedError } from "../createCodedError";
import { createFiles } from "../createFiles";
import { createAndroidAccess } from "./createAndroidAccess";
import { createBackupDirectory } from "./createBackupDirectory";
import { createIosAccess } from "./createIosAccess";

const NAME = "sales-20260110-0930.db";
const DIRECTORY_BY_OS = { android: "content://provider/tree/Shop", ios: "/shared/Shop" };

const createFixture = os => {
    const fileSystem = createNativeFileSystem(os);
    const { fileAccess, contents, directories } = fileSystem;
    const directory = DIRECTORY_BY_OS[os];
    directories.add(directory);

    const storedFlags = new Map();
    const picker = {
        pickDirectory: jest.fn(async () => ({
            uri: directory,
            bookmarkStatus: "success",
            bookmark: "original",
        })),
    };
    const bookmarkModule = {
        isAccessing: false,
        startAccess: jest.fn(async bookmark => {
            bookmarkModule.isAccessing = true;
            return { path: directory, bookmark };
        }),
        stopAccess: async () => {
            bookmarkModule.isAccessing = false;
        },
    };
    const access =
        os === "ios"
            ? createIosAccess({
                  bookmarkModule,
                  fileAccess,
                  flags: {
                      getFlag: async key => storedFlags.get(key) ?? null,
                      setFlag: async (key, value) => storedFlags.set(key, value),
                  },
                  documentDirectory: "/app/documents",
              })
            : createAndroidAccess({ fileAccess, appendPath: (uri, name) => `${uri}%2F${name}` });
    const files = createFiles(fileSystem);
    const backupDirectory = createBackupDirectory({ picker, fileAccess, files, access });

    return {
        ...fileSystem,
        directory,
        picker,
        bookmarkModule,
        backupDirectory,
        saveText: async (uri, text) => {
            await files.writeText("/source", text);
            await backupDirectory.saveFile(uri, NAME, "/source");
        },
        loadText: async uri => {
            await backupDirectory.loadFile(uri, NAME, "/target");
            return contents.get("/target").toString();
        },
        listStoredNames: async () =>
            (await fileAccess.statDir(directory)).map(entry => entry.filename),
    };
};

describe.each(["android", "ios"])("on %s", os => {
    let context;
    let backupDirectory;
    let uri;

    beforeEach(async () => {
        context = createFixture(os);
        backupDirectory = context.backupDirectory;
        uri = (await backupDirectory.pick()).uri;
        await context.saveText(uri, "first backup");
    });

    test("pick names the directory", async () => {
        await expect(backupDirectory.pick()).resolves.toMatchObject({
            name: "Shop",
            isRemovedWithApp: false,
        });
    });

    test("cancelling the picker resolves to null", async () => {
        context.picker.pickDirectory.mockRejectedValue(createCodedError("OPERATION_CANCELED", ""));

        await expect(backupDirectory.pick()).resolves.toBeNull();
    });

    test("a saved file is listed with its size", async () => {
        await expect(backupDirectory.listFiles(uri)).resolves.toEqual([{ name: NAME, size: 12 }]);
    });

    test("loadFile replaces an existing target", async () => {
        context.contents.set("/target", Buffer.from("stale"));

        await expect(context.loadText(uri)).resolves.toBe("first backup");
    });

    test("a smaller file of the same name replaces the first and leaves no other file", async () => {
        await context.saveText(uri, "second");

        await expect(context.loadText(uri)).resolves.toBe("second");
        await expect(context.listStoredNames()).resolves.toEqual([NAME]);
    });

    test("a truncated write rejects and keeps the older file", async () => {
        const { cp } = context.fileAccess;
        context.contents.set("/truncated", Buffer.from("sec"));
        jest.spyOn(context.fileAccess, "cp").mockImplementationOnce((sourcePath, targetPath) =>
            cp("/truncated", targetPath),
        );

        await expect(context.saveText(uri, "second")).rejects.toThrow("Wrote 3 of 6 bytes");

        await expect(context.loadText(uri)).resolves.toBe("first backup");
        await expect(context.listStoredNames()).resolves.toEqual([NAME]);
    });

    test("a failed final rename restores the older file", async () => {
        const { mv } = context.fileAccess;
        jest.spyOn(context.fileAccess, "mv")
            .mockImplementationOnce(mv)
            .mockRejectedValueOnce(new Error("Failed to rename"));

        await expect(context.saveText(uri, "second")).rejects.toThrow("Failed to rename");

        await expect(context.loadText(uri)).resolves.toBe("first backup");
    });

    test("a save that is killed between its renames keeps the older file", async () => {
        const [{ path }] = await context.fileAccess.statDir(context.directory);
        await context.fs.moveFile(path, `${path}.marginbook-replaced`);
        context.contents.set(`${path}.marginbook-incomplete`, Buffer.from("second"));

        await expect(context.loadText(uri)).resolves.toBe("first backup");
    });

    test("removeFile deletes the file", async () => {
        await backupDirectory.removeFile(uri, NAME);

        await expect(context.listStoredNames()).resolves.toEqual([]);
    });

    test("a directory with a valid grant is accessible", async () => {
        await expect(backupDirectory.isAccessible(uri)).resolves.toBe(true);
    });

    test("a directory with a lost grant is not accessible", async () => {
        context.directories.clear();

        await expect(backupDirectory.isAccessible(uri)).resolves.toBe(false);
    });

    test("listing after a lost grant rejects instead of giving an empty list", async () => {
        context.directories.clear();

        await expect(backupDirectory.listFiles(uri)).rejects.toMatchObject({
            code: "permission-denied",
        });
    });
});

test("on android a grant that cannot be persisted rejects", async () => {
    const { backupDirectory, picker, directory } = createFixture("android");
    picker.pickDirectory.mockResolvedValue({ uri: directory, bookmarkStatus: "error" });

    await expect(backupDirectory.pick()).rejects.toMatchObject({ code: "permission-denied" });
});

describe("iOS bookmarks", () => {
    test("a selection without a bookmark falls back to a directory inside the app", async () => {
        const { backupDirectory, picker, saveText, contents } = createFixture("ios");
        picker.pickDirectory.mockResolvedValue({ uri: "file:///shared", bookmarkStatus: "error" });

        const { uri, isRemovedWithApp } = await backupDirectory.pick();
        await saveText(uri, "backup");

        expect(isRemovedWithApp).toBe(true);
        expect(contents.has(`/app/documents/Backups/${NAME}`)).toBe(true);
    });

    test("a directory picked inside the app's documents is removed with the app", async () => {
        const { backupDirectory, bookmarkModule } = createFixture("ios");
        bookmarkModule.startAccess.mockResolvedValue({
            path: "/private/app/documents/Shop",
            bookmark: "original",
        });

        await expect(backupDirectory.pick()).resolves.toMatchObject({ isRemovedWithApp: true });
    });

    test("a bookmark that no longer resolves rejects instead of falling back", async () => {
        const { backupDirectory, bookmarkModule, saveText } = createFixture("ios");
        const { uri } = await backupDirectory.pick();
        bookmarkModule.startAccess.mockRejectedValue(new Error("The bookmark does not resolve"));

        await expect(saveText(uri, "backup")).rejects.toMatchObject({ code: "permission-denied" });
    });

    test("a refreshed bookmark replaces the stale one", async () => {
        const { backupDirectory, bookmarkModule, directory } = createFixture("ios");
        const { uri } = await backupDirectory.pick();
        bookmarkModule.startAccess.mockResolvedValueOnce({ path: directory, bookmark: "fresh" });

        await backupDirectory.listFiles(uri);
        await backupDirectory.listFiles(uri);

        expect(bookmarkModule.startAccess).toHaveBeenLastCalledWith("fresh");
    });

    test("access stops after a failed operation", async () => {
        const { backupDirectory, bookmarkModule, loadText } = createFixture("ios");
        const { uri } = await backupDirectory.pick();

        await expect(loadText(uri)).rejects.toThrow("does not exist");

        expect(bookmarkModule.isAccessing).toBe(false);
    });
});
