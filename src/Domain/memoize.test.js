import { memoize } from "./memoize";

test("a repeated argument is computed once, also when the result is null", () => {
    const compute = jest.fn(() => null);
    const getResult = memoize(compute);

    expect([getResult("a"), getResult("a")]).toEqual([null, null]);
    expect(compute).toHaveBeenCalledTimes(1);
});

test("the cache does not keep every result", () => {
    const compute = jest.fn(String);
    const getResult = memoize(compute);
    for (let number = 0; number < 20_000; number++) {
        getResult(number);
    }
    compute.mockClear();

    getResult(0);

    expect(compute).toHaveBeenCalledWith(0);
});
