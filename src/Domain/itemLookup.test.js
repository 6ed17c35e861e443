import { createItemLookup } from "./itemLookup";
import { createItem } from "./records";

const createLookup = (...items) => createItemLookup(items.map(createItem));

test("the name of a merged item leads to the end of its merge chain", () => {
    const lookup = createLookup(
        { id: "a", name: "Cup", mergedIntoId: "b" },
        { id: "b", name: "Beaker", mergedIntoId: "c" },
        { id: "c", name: "Mug" },
    );
    expect(lookup.findByName("CUP").id).toBe("c");
});

test("a live item keeps a name that a merged item also has", () => {
    const lookup = createLookup(
        { id: "a", name: "Cup" },
        { id: "b", name: "Cup", mergedIntoId: "c" },
        { id: "c", name: "Mug" },
    );
    expect(lookup.findByName("Cup").id).toBe("a");
});

test("two items merged into each other leave the one with the lowest id", () => {
    const lookup = createLookup(
        { id: "b", name: "Mug", mergedIntoId: "a" },
        { id: "a", name: "Cup", mergedIntoId: "b" },
    );
    expect(lookup.liveItems.map(item => item.id)).toEqual(["a"]);
});

test("a deleted item is not found", () => {
    expect(createLookup({ name: "Mug", deleted: true }).findByName("Mug")).toBeNull();
});
