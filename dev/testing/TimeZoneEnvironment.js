const { TestEnvironment } = require("jest-environment-node");

/**
 * Adds the global `setTimeZone(name)`, which lasts until the end of the test. A test cannot set
 * `process.env.TZ` itself, because Jest hands it a copy of the environment.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
    defaultTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

    async setup() {
        await super.setup();
        this.global.setTimeZone = name => {
            process.env.TZ = name;
        };
    }

    handleTestEvent(event) {
        if (event.name === "test_done") {
            process.env.TZ = this.defaultTimeZone;
        }
    }
};
