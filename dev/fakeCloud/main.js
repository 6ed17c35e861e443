require("../registerBabel");
const { startFakeCloud } = require("./startFakeCloud");

const DEFAULT_PORT = 8090;

startFakeCloud({ port: Number(process.env.PORT ?? DEFAULT_PORT) }).then(({ baseUrl }) =>
    console.log(`Fake Dropbox and Google Drive listening on ${baseUrl}`),
);
