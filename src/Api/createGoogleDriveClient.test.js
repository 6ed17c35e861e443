import { connectTestAccount } from "../../dev/fakeCloud/connectTestAccount";
import { setUpFakeCloud } from "../../dev/fakeCloud/setUpFakeCloud";

const cloud = setUpFakeCloud({ pageSize: 2 });
const BYTES = Uint8Array.of(0, 255, 128, 10);
let account;
let client;
let directoryId;

beforeEach(async () => {
    account = await connectTestAccount(cloud.createPlatform(), "gdrive");
    client = account.client;
    directoryId = await client.createDirectory("Backups");
});

test("returns uploaded bytes unchanged", async () => {
    const file = await client.uploadFile(directoryId, "a.db", BYTES);

    expect(await client.downloadFile(file)).toEqual(BYTES);
});

test("finds every directory of a name, oldest first", async () => {
    const secondId = await client.createDirectory("Backups");
    await client.createDirectory("Other");

    expect(await client.findDirectoryIds("Backups")).toEqual([directoryId, secondId]);
});

test("lists every page, with sizes as numbers", async () => {
    for (const name of ["1", "2", "3"]) {
        await client.uploadFile(directoryId, name, BYTES);
    }

    expect(await client.listFiles(directoryId)).toMatchObject([
        { name: "1", size: 4 },
        { name: "2", size: 4 },
        { name: "3", size: 4 },
    ]);
});

test("reports a full Drive and stays connected", async () => {
    cloud.setQuota({ email: cloud.email, byteCount: 1 });

    await expect(client.uploadFile(directoryId, "a.db", BYTES)).rejects.toMatchObject({
        code: "storage-full",
    });
    expect((await account.getStatus()).state).toBe("connected");
});

test("retries a rate limit that is reported with status 403", async () => {
    cloud.addFault({ type: "status", status: 403, path: "drive/v3/files" });

    expect(await client.listFiles(directoryId)).toEqual([]);
});

test("refuses a download that differs from its checksum", async () => {
    const file = await client.uploadFile(directoryId, "a.db", BYTES);
    cloud.addFault({ type: "corruptBody", path: "alt=media" });

    await expect(client.downloadFile(file)).rejects.toMatchObject({ code: "checksum-mismatch" });
});
