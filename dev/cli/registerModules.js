// The commands load no JSX or worklets, so Node needs only their imports rewritten. The project's
// whole Babel configuration would double the start-up time and add over 100 MB to a large import.
require("@babel/register")({
    configFile: false,
    plugins: ["@babel/plugin-transform-modules-commonjs"],
});
