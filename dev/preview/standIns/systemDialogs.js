import { createElement, showDialog } from "./showDialog";

export const showDirectoryPicker = async () => {
    const label = await showDialog({
        title: "Choose a folder",
        content: ["Allow Marginbook to access files in Backups?"],
        buttonLabels: ["Cancel", "Deny", "Allow"],
    });
    return label.toLowerCase() || "cancel";
};

export const showBiometricPrompt = async promptTitle => {
    const label = await showDialog({
        title: "Biometric check",
        content: [promptTitle],
        buttonLabels: ["Cancel", "Recognize me"],
    });
    return label === "Recognize me";
};

export const showShareSheet = async ({ type, recipient, subject, body, name, bytes, mimeType }) => {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    const link = createElement("a", { href, download: name }, name);
    const isEmail = type === "email";
    const fields = isEmail
        ? { To: recipient ?? "", Subject: subject, Message: body, Attachment: link }
        : { File: link };
    const rows = Object.entries(fields).flatMap(([label, value]) => [
        createElement("dt", {}, label),
        createElement("dd", {}, value),
    ]);

    await showDialog({
        title: isEmail ? "Mail composer" : "Share sheet",
        content: [createElement("dl", {}, ...rows)],
        buttonLabels: ["Close"],
    });
    URL.revokeObjectURL(href);
};
