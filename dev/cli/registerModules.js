// The commands load no JSX or worklets, so Node needs only their imports rewritten. The project's
// whole Babel configuration starts more slowly and takes about 50 MB more memory.
require("@babel/register")({
    configFile: false,
    plugins: ["@babel/plugin-transform-modules-commonjs"],
});
