const readData = async call => (await call).data;

/**
 * The report mail routes. `uploadReport` resolves to a `Delivery`, the others to a `ReportMail`.
 *
 * @param {import("./createServerClient").ServerClient} client
 */
export const createReportMailClient = client => ({
    getState: () => readData(client.GET("/report-mail")),
    setRecipient: address => readData(client.PUT("/report-mail/recipient", { body: { address } })),
    clearRecipient: () => readData(client.DELETE("/report-mail/recipient")),
    resendConfirmation: () => readData(client.POST("/report-mail/recipient/confirmation")),
    uploadReport: report => readData(client.POST("/report-mail/reports", { body: report })),
});
