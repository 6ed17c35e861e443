import { selectExpiredBackups } from "./backupRetention";

const NOW = new Date(2027, 0, 31, 20);

const selectRetainedTimes = times => {
    const backups = times.map(at => ({ at }));
    const expiredBackups = selectExpiredBackups(backups, NOW);
    return backups.filter(backup => !expiredBackups.includes(backup)).map(backup => backup.at);
};

const TODAY_TIMES = [19, 18, 17, 16, 15].map(hour => new Date(2027, 0, 31, hour));

test("keeps the newest 5", () => {
    expect(selectRetainedTimes([...TODAY_TIMES, new Date(2027, 0, 31, 14)])).toEqual(TODAY_TIMES);
});

test("keeps the last backup of each of 14 days", () => {
    const [evening, morning] = [new Date(2027, 0, 18, 21), new Date(2027, 0, 18, 8)];
    const fifteenthDay = new Date(2027, 0, 17, 21);

    expect(selectRetainedTimes([...TODAY_TIMES, evening, morning, fifteenthDay])).toEqual([
        ...TODAY_TIMES,
        evening,
    ]);
});

test("keeps the last backup of every month", () => {
    const times = [new Date(2026, 11, 20), new Date(2026, 11, 2), new Date(2025, 11, 5)];

    expect(selectRetainedTimes([...TODAY_TIMES, ...times])).toEqual([
        ...TODAY_TIMES,
        times[0],
        times[2],
    ]);
});

test("keeps the latest backup when the clock has moved back", () => {
    const latest = new Date(2020, 0, 1);

    expect(selectRetainedTimes([latest, ...TODAY_TIMES])).toContain(latest);
});
