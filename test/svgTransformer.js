// Under Jest an SVG file is a host component named "SvgFile".
module.exports = { process: () => ({ code: "module.exports = 'SvgFile';" }) };
