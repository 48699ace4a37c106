// Metro's minifier. Oxc's scripts are as small as Terser's, and take a fiftieth of the time.
const OPTIONS = { compress: { target: 'es2020' }, codegen: { legalComments: 'inline' }, sourcemap: true };

module.exports = async ({ filename, code, map }) => {
  const { minifySync } = await import('rolldown/utils');
  // The name tells Oxc the language, which is plain JavaScript by now.
  const { errors, ...minified } = minifySync('module.js', code, { ...OPTIONS, inputMap: map });
  if (errors.length > 0) throw new Error(`${filename}: ${errors[0].message}`);
  return minified;
};
