export const SharingRow = () => null;
