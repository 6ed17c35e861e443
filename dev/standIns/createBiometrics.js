/**
 * `showPrompt(promptTitle)` resolves to whether the user was recognized.
 * Controls: `setType(type)`, and `queueResult(isRecognized)`, which answers the next prompt.
 */
export const createBiometrics = ({ store = new Map(), showPrompt = async () => true } = {}) => {
    const queuedResults = [];
    let type = "face";

    return {
        getType: async () => type,
        enroll: async () => {
            store.set("isEnrolled", true);
        },
        unenroll: async () => {
            store.delete("isEnrolled");
        },
        authenticate: async promptTitle => {
            if (type === null || !store.get("isEnrolled")) {
                return false;
            }
            return queuedResults.shift() ?? showPrompt(promptTitle);
        },
        setType: nextType => {
            type = nextType;
        },
        queueResult: isRecognized => {
            queuedResults.push(isRecognized);
        },
    };
};
