import { createNativeFileSystem } from "../../dev/testing/createNativeFileSystem";
import { createCodedError } from "./createCodedError";
import { createFilePicker } from "./createFilePicker";
import { createFiles } from "./createFiles";

const createFixture = pickerOverrides => {
    const fileSystem = createNativeFileSystem("android");
    const picker = {
        pick: async () => [{ uri: "content://provider/1", name: "Orders #1 100%.csv", size: null }],
        keepLocalCopy: async ({ files: [{ fileName }] }) => {
            const path = `/app/cache/5f0c/${fileName}`;
            fileSystem.directories.add("/app/cache/5f0c");
            fileSystem.contents.set(path, Buffer.from("a,b"));
            return [{ status: "success", localUri: `file://${encodeURI(path)}` }];
        },
        ...pickerOverrides,
    };
    return { fileSystem, filePicker: createFilePicker({ picker, files: createFiles(fileSystem) }) };
};

test("a picked file keeps its name and gets a URI-safe path in the cache", async () => {
    await expect(createFixture().filePicker.pickFile()).resolves.toEqual({
        name: "Orders #1 100%.csv",
        size: 3,
        path: "/app/cache/5f0c.picked",
    });
});

test("only the returned copy remains in the cache", async () => {
    const { fileSystem, filePicker } = createFixture();

    const { path } = await filePicker.pickFile();

    expect([...fileSystem.contents.keys(), ...fileSystem.directories]).toEqual([path]);
});

test("cancelling resolves to null", async () => {
    const { filePicker } = createFixture({
        pick: () => Promise.reject(createCodedError("OPERATION_CANCELED", "user canceled")),
    });

    await expect(filePicker.pickFile()).resolves.toBeNull();
});

test("a picker failure rejects", async () => {
    const { filePicker } = createFixture({
        pick: () => Promise.reject(createCodedError("NULL_PRESENTER", "no activity")),
    });

    await expect(filePicker.pickFile()).rejects.toThrow("no activity");
});

test("a copy that resolves with an error status rejects", async () => {
    const { filePicker } = createFixture({
        keepLocalCopy: async () => [{ status: "error", copyError: "No space left on device" }],
    });

    await expect(filePicker.pickFile()).rejects.toThrow("No space left on device");
});
