const { readdirSync } = require('node:fs');

// In one file, quickest first, so that nothing is loaded twice and the first failure ends the run.
for (const folder of ['lib/alarms', 'lib/anchor', 'faults']) {
  const files = readdirSync(`${__dirname}/../../${folder}`).filter((file) =>
    /^(?!anyNight).*\.test\.ts$/.test(file),
  );
  for (const file of files) describe(`${folder}/${file}`, () => void require(`../../${folder}/${file}`));
}
