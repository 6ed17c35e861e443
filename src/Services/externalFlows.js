/**
 * Tracks pickers, share sheets and sign-in pages that the app itself opened. They send the app to
 * the background, which must neither lock it nor count as leaving it.
 */
export const createExternalFlows = () => {
    let activeFlowCount = 0;
    return {
        isActive: () => activeFlowCount > 0,
        run: async openFlow => {
            activeFlowCount += 1;
            try {
                return await openFlow();
            } finally {
                activeFlowCount -= 1;
            }
        },
    };
};
