import { createCodedError } from "./createCodedError";
import { createSharing } from "./createSharing";

const FILE = { path: "/app cache/report.csv", mimeType: "text/csv" };
const EMAIL = { ...FILE, recipient: "books@example.com", subject: "Sales", body: "Attached." };
const EXPECTED_OPTIONS = {
    url: "file:///app%20cache/report.csv",
    type: "text/csv",
    email: "books@example.com",
    subject: "Sales",
    message: "Attached.",
};

/** The user cancels every share sheet of this fake of react-native-share. */
const createFixture = os => {
    const share = {
        Social: { EMAIL: "email" },
        open: jest.fn(async ({ failOnCancel = true }) => {
            if (failOnCancel) {
                throw new Error("User did not share");
            }
            return { dismissedAction: true };
        }),
        shareSingle: jest.fn(async () => ({ success: false })),
    };
    return { share, sharing: createSharing({ share, os }) };
};

test("cancelling the share sheet resolves", async () => {
    await expect(createFixture("ios").sharing.shareFile(FILE)).resolves.toBeUndefined();
});

test("on iOS an email opens the composer with the recipient and the file", async () => {
    const { share, sharing } = createFixture("ios");

    await sharing.emailFile(EMAIL);

    expect(share.shareSingle).toHaveBeenCalledWith({ ...EXPECTED_OPTIONS, social: "email" });
    expect(share.open).not.toHaveBeenCalled();
});

test("on iOS an email without a body still passes the required message", async () => {
    const { share, sharing } = createFixture("ios");

    await sharing.emailFile({ ...EMAIL, body: undefined });

    expect(share.shareSingle).toHaveBeenCalledWith(expect.objectContaining({ message: "" }));
});

test("on iOS without a mail account an email falls back to the share sheet", async () => {
    const { share, sharing } = createFixture("ios");
    share.shareSingle.mockRejectedValue(createCodedError("com.rnshare", "Mail is not available"));

    await sharing.emailFile(EMAIL);

    expect(share.open).toHaveBeenCalledWith(expect.objectContaining(EXPECTED_OPTIONS));
});

test("on iOS an unreadable attachment rejects", async () => {
    const { share, sharing } = createFixture("ios");
    share.shareSingle.mockRejectedValue(createCodedError("no data", "no data"));

    await expect(sharing.emailFile(EMAIL)).rejects.toThrow("no data");
});

test("on Android an email opens the chooser instead of Gmail", async () => {
    const { share, sharing } = createFixture("android");

    await sharing.emailFile(EMAIL);

    expect(share.open).toHaveBeenCalledWith(expect.objectContaining(EXPECTED_OPTIONS));
    expect(share.shareSingle).not.toHaveBeenCalled();
});
