import { cleanText } from "../text";
import { collectErrors, isBlank, validateEmail } from "./validation";

const DAY_PATTERN = /^(0?[1-9]|[12]\d|3[01])$/;

export const validateReportMailForm = ({ defaultEmail, monthlyReportDay }) =>
    collectErrors({
        defaultEmail: isBlank(defaultEmail) ? "Enter an address" : validateEmail(defaultEmail),
        monthlyReportDay: DAY_PATTERN.test(monthlyReportDay.trim())
            ? null
            : "Enter a day from 1 to 31",
    });

/** Returns the settings fields for valid form `values`. */
export const parseReportMailForm = values => ({
    isMonthlyReportEnabled: true,
    defaultEmail: cleanText(values.defaultEmail),
    monthlyReportDay: Number(values.monthlyReportDay),
    monthlyReportFormat: values.monthlyReportFormat,
});
