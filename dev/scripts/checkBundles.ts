import { exportBundles } from './exportBundles';

const ENTRY_PATH = '/index.tsx';
const FORBIDDEN_PATH_PATTERN = /^\/(dev|e2e|server|testing)\//;

// The bytecode compiler does not run on Linux on Arm, and does not change the module list.
for (const { platform, sourcePaths } of exportBundles({ isBytecode: false })) {
  if (!sourcePaths.includes(ENTRY_PATH)) {
    throw new Error(
      `The ${platform} source map lacks ${ENTRY_PATH}, so its paths cannot be checked`,
    );
  }
  const forbiddenPaths = sourcePaths.filter((sourcePath) =>
    FORBIDDEN_PATH_PATTERN.test(sourcePath),
  );
  if (forbiddenPaths.length > 0) {
    console.error(`The ${platform} bundle holds development files: ${forbiddenPaths.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log(`The ${platform} bundle holds ${sourcePaths.length} modules, none from dev/.`);
  }
}
