const { CodeGenerator, withDangerousMod } = require('expo/config-plugins');
const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

/**
 * Makes iOS release builds write a source map, as Android's do. Without one, Hermes embeds more than 1 MB of
 * debug information in the bytecode.
 */
module.exports = function withIosSourceMap(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const environmentPath = path.join(modConfig.modRequest.platformProjectRoot, '.xcode.env');
      const { contents } = CodeGenerator.mergeContents({
        src: await readFile(environmentPath, 'utf8'),
        newSrc: 'export SOURCEMAP_FILE="$PROJECT_DIR/main.jsbundle.map"',
        tag: 'source-map',
        anchor: /^export NODE_BINARY=/,
        offset: 1,
        comment: '#',
      });
      await writeFile(environmentPath, contents);
      return modConfig;
    },
  ]);
};
