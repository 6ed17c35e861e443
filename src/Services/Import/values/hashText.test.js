import { hashText } from "./hashText";

test("the hash that stored ids derive from does not change", () => {
    expect(hashText("Etsy|1000000101")).toBe("1lo38ft064qhp3");
});

test("similar texts have distinct hashes", () => {
    const hashes = Array.from({ length: 50000 }, (value, index) => hashText(`Etsy|${index}`));

    expect(new Set(hashes).size).toBe(hashes.length);
});
