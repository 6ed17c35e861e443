/**
 * The function that runs inside the web view, where Chart.js is the global `Chart`. It is a string
 * because Hermes compiles to bytecode, so a function cannot give its own source.
 */
export const DRAW_CHART_SOURCE = `
function drawChart({ type, data, colors, font }) {
    // Past this many periods, bars overlap instead of pairing, and lines lose their points.
    const isDense = data.axisLabels.length > 16;
    const seriesColors = [colors.chartSales, colors.chartProfit];
    const compactFormat = new Intl.NumberFormat("en-US", {
        notation: "compact",
        maximumSignificantDigits: 3,
    });

    // A small loss gets a narrow band below the zero line, not a whole grid step.
    const values = data.series.flatMap(series => series.values);
    const [lowest, highest] = [Math.min(...values), Math.max(...values)];
    const hasSmallLoss = lowest < 0 && -lowest < highest * 0.1;

    const formatTick = value => {
        const sign = value < 0 ? "−" : "";
        const digits = compactFormat.format(Math.abs(value)).replace("K", "k");
        return value === 0 ? "0" : sign + data.currencySymbol + digits;
    };
    const getColor = (seriesIndex, value) => (value < 0 ? colors.loss : seriesColors[seriesIndex]);

    const getBarStyle = index => ({
        backgroundColor: ({ raw }) => getColor(index, raw),
        borderRadius: isDense ? 1 : 4,
        maxBarThickness: 48,
        grouped: !isDense,
        categoryPercentage: isDense ? 1 : 0.72,
        barPercentage: isDense ? 0.8 : 0.88,
    });
    const getLineStyle = index => ({
        borderColor: seriesColors[index],
        borderWidth: isDense ? 1.5 : 2.5,
        cubicInterpolationMode: "monotone",
        fill: { target: "origin", above: seriesColors[index] + "1F", below: colors.loss + "40" },
        pointBackgroundColor: ({ raw }) => getColor(index, raw),
        pointBorderWidth: 0,
        pointRadius: isDense ? 0 : 3.5,
        pointHoverRadius: 5,
    });

    Object.assign(Chart.defaults.font, font);
    Chart.defaults.color = colors.secondary;
    new Chart(document.querySelector("canvas"), {
        type,
        data: {
            labels: data.axisLabels,
            datasets: data.series.map((series, index) => ({
                label: series.label,
                data: series.values,
                // A lower order draws in front, but would also swap the bars of a pair.
                order: type === "bar" && !isDense ? 0 : -index,
                ...(type === "bar" ? getBarStyle(index) : getLineStyle(index)),
            })),
        },
        options: {
            animation: false,
            maintainAspectRatio: false,
            interaction: { mode: "index", intersect: false },
            scales: {
                x: {
                    offset: type === "bar" || !isDense,
                    border: { display: false },
                    grid: { display: false },
                    ticks: { maxRotation: 0, autoSkipPadding: 10, maxTicksLimit: isDense ? 6 : 12 },
                },
                y: {
                    beginAtZero: true,
                    min: hasSmallLoss ? -highest * 0.12 : undefined,
                    border: { display: false, dash: ({ tick }) => (tick?.value ? [3, 3] : []) },
                    grid: {
                        drawTicks: false,
                        color: ({ tick }) => (tick?.value ? colors.divider : colors.switchOff),
                    },
                    ticks: {
                        includeBounds: false,
                        maxTicksLimit: 7,
                        padding: 6,
                        callback: formatTick,
                    },
                },
            },
            plugins: {
                legend: { display: false },
                tooltip: {
                    backgroundColor: colors.toast,
                    titleColor: colors.onToast,
                    bodyColor: colors.onToast,
                    padding: 10,
                    cornerRadius: 10,
                    boxPadding: 4,
                    boxWidth: 8,
                    boxHeight: 8,
                    usePointStyle: true,
                    itemSort: (left, right) => left.datasetIndex - right.datasetIndex,
                    callbacks: {
                        title: ([{ dataIndex }]) => data.titles[dataIndex],
                        label: ({ dataset, datasetIndex, dataIndex }) =>
                            dataset.label + "  " + data.series[datasetIndex].texts[dataIndex],
                        labelColor: ({ datasetIndex, raw }) => ({
                            backgroundColor: getColor(datasetIndex, raw),
                            borderColor: "transparent",
                        }),
                    },
                },
            },
        },
    });
}`;
