import { validateReportMailForm } from "./reportMailForm";

const listInvalidFields = (defaultEmail, monthlyReportDay) =>
    Object.keys(validateReportMailForm({ defaultEmail, monthlyReportDay }));

test.each(["1", "05", " 31 "])("the day %j is accepted", day => {
    expect(listInvalidFields("books@example.com", day)).toEqual([]);
});

test.each(["", "0", "32", "1.5", "-1"])("the day %j is refused", day => {
    expect(listInvalidFields("books@example.com", day)).toEqual(["monthlyReportDay"]);
});

test("an address is required", () => {
    expect(listInvalidFields(" ", "10")).toEqual(["defaultEmail"]);
});
