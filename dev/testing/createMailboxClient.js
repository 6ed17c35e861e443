import { waitUntil } from "./waitUntil";

const MAIL_TIMEOUT_MS = 30_000;

/** Reads the development server's mailbox, and acts as the owner of an address. */
export const createMailboxClient = mailboxUrl => {
    const listMessages = async address =>
        (await fetch(`${mailboxUrl}/messages?to=${encodeURIComponent(address)}`)).json();

    const listReports = async address =>
        (await listMessages(address)).filter(message => message.attachments?.length > 0);

    const createWaiter =
        list =>
        async (address, count = 1) => {
            await waitUntil(async () => (await list(address)).length >= count, MAIL_TIMEOUT_MS);
            return list(address);
        };
    const waitForMessages = createWaiter(listMessages);

    return {
        listReports,

        /** `(address, count = 1)`; resolves to all that the address has, newest first. */
        waitForMessages,
        waitForReports: createWaiter(listReports),

        /** Presses the button on the page that the newest mail links to: confirm, or stop. */
        submitLink: async address => {
            const [message] = await waitForMessages(address);
            await fetch(message.links[0], { method: "POST" });
        },
    };
};
