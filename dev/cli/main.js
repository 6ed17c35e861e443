const COMMANDS = {
    import: () => require("./importCommand").runImportCommand,
    report: () => require("./reportCommand").runReportCommand,
};

const [commandName, ...commandArguments] = process.argv.slice(2);

if (Object.hasOwn(COMMANDS, commandName)) {
    COMMANDS[commandName]()(commandArguments).catch(error => {
        console.error(error.message);
        process.exitCode = 1;
    });
} else {
    console.error(`usage: npm run cli -- ${Object.keys(COMMANDS).join("|")} [arguments]`);
    process.exitCode = 2;
}
