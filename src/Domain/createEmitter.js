/** Returns `subscribe(listener)`, which gives the unsubscribe function, and `emit(event)`. */
export const createEmitter = () => {
    const listeners = new Set();
    return {
        subscribe: listener => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emit: event => [...listeners].forEach(listener => listener(event)),
    };
};
