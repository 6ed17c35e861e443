import { openDatabase } from "../../src/Database/openDatabase";
import { createTestPlatform } from "../testing/createTestPlatform";
import { createDemoData } from "./createDemoData";
import { seedDatabase } from "./seedDatabase";

const NOW = new Date(2027, 0, 10, 0, 5).getTime();

test("the same time gives the same records", () => {
    expect(createDemoData(NOW)).toEqual(createDemoData(NOW));
});

test("no record is in the future, even just after midnight", () => {
    const futureSales = createDemoData(NOW).sales.filter(sale => sale.soldAt > NOW);

    expect(futureSales).toEqual([]);
});

test("the repositories store its sales, refunds and expenses", async () => {
    const database = await openDatabase(createTestPlatform());

    await seedDatabase(database, createDemoData(NOW));

    const rows = await database.query("SELECT DISTINCT recordType FROM sales ORDER BY 1");
    expect(rows.map(row => row.recordType)).toEqual(["expense", "refund", "sale"]);
});
