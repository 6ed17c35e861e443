/** Writes `content`, text or bytes, to the cache directory, and describes it as the picker does. */
export const writePickedFile = async (files, content, name = "sales.csv") => {
    const path = `${files.cacheDirectory}/${name}`;
    await files.writeBytes(path, Buffer.from(content));
    return { name, path, size: await files.getSize(path) };
};
