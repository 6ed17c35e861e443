export const SecuritySection = () => null;
