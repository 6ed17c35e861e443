import { connectTestAccount } from "../../dev/fakeCloud/connectTestAccount";
import { setUpFakeCloud } from "../../dev/fakeCloud/setUpFakeCloud";

const cloud = setUpFakeCloud({ pageSize: 2 });
const BYTES = Uint8Array.of(0, 255, 128, 10);
let client;

const uploadFiles = async paths => {
    for (const path of paths) {
        await client.uploadFile(path, BYTES);
    }
};

const getPaths = ({ files }) => files.map(file => file.path);

beforeEach(async () => {
    ({ client } = await connectTestAccount(cloud.createPlatform(), "dropbox"));
});

test("returns uploaded bytes unchanged under a non-ASCII path", async () => {
    await client.uploadFile("/Crème €.db", BYTES);

    expect(await client.downloadFile("/Crème €.db")).toEqual(BYTES);
});

test("hashes a file of several 4 MiB blocks as Dropbox does", async () => {
    const bytes = new Uint8Array(9 * 2 ** 20).fill(7);

    expect((await client.uploadFile("/large.db", bytes)).size).toBe(bytes.length);
});

test("replaces an existing file", async () => {
    await client.uploadFile("/a.json", BYTES);
    await client.uploadFile("/a.json", Uint8Array.of(1));

    expect(await client.downloadFile("/a.json")).toEqual(Uint8Array.of(1));
});

test("takes another name when told to keep an existing file", async () => {
    await client.uploadFile("/a.db", BYTES);

    const file = await client.uploadFile("/a.db", Uint8Array.of(1), { keepsExisting: true });

    expect(file.name).toBe("a (2).db");
});

test("stores one copy when the reply to an upload is lost", async () => {
    cloud.addFault({ type: "lostReply", path: "files/upload" });

    await client.uploadFile("/a.db", BYTES, { keepsExisting: true });

    expect(cloud.describeAccount(cloud).dropboxPaths).toEqual(["/a.db"]);
});

test("lists every page, without subdirectories", async () => {
    await uploadFiles(["/1", "/2", "/sync/a/0.json", "/3", "/4"]);

    expect(getPaths(await client.listDirectory(""))).toEqual(["/1", "/2", "/3", "/4"]);
});

test("lists subdirectories when recursive", async () => {
    await uploadFiles(["/1", "/sync/a/0.json", "/sync/b/0.json"]);

    const listing = await client.listDirectory("/sync", { isRecursive: true });

    expect(getPaths(listing)).toEqual(["/sync/a/0.json", "/sync/b/0.json"]);
});

test("lists a missing directory as empty", async () => {
    expect(await client.listDirectory("/sync")).toEqual({ files: [], cursor: null });
});

test("lists only the files changed since a cursor", async () => {
    await uploadFiles(["/1", "/2", "/3"]);
    const { cursor } = await client.listDirectory("");
    await client.uploadFile("/2", Uint8Array.of(1));
    await client.deleteFile("/3");

    expect(getPaths(await client.listChanges(cursor))).toEqual(["/2"]);
});

test("reports a reset cursor", async () => {
    const { cursor } = await client.listDirectory("");
    cloud.resetCursors(cloud);

    await expect(client.listChanges(cursor)).rejects.toMatchObject({ code: "cursor-reset" });
});

test("accepts deleting a missing file", async () => {
    await expect(client.deleteFile("/missing")).resolves.toBeUndefined();
});

test("reports a full account", async () => {
    cloud.setQuota({ email: cloud.email, byteCount: 1 });

    await expect(client.uploadFile("/a.db", BYTES)).rejects.toMatchObject({ code: "storage-full" });
});

test("reports a plain-text error by its status", async () => {
    await expect(client.downloadFile("no-slash")).rejects.toMatchObject({ code: "refused" });
});

test("refuses a download that differs from its hash", async () => {
    await client.uploadFile("/a.db", BYTES);
    cloud.addFault({ type: "corruptBody", path: "files/download" });

    await expect(client.downloadFile("/a.db")).rejects.toMatchObject({ code: "checksum-mismatch" });
});
