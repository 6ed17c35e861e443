/** Resolves to `null` when a @react-native-documents/picker call rejects as cancelled. */
export const convertCancellationToNull = async pickerPromise => {
    try {
        return await pickerPromise;
    } catch (error) {
        if (error.code === "OPERATION_CANCELED") {
            return null;
        }
        throw error;
    }
};
