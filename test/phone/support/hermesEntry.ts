import './hermesGlobals';

import { runCoreScenario } from './coreScenario';

// hermes.test.ts prepends the definition of base64ByPath. `print` is the Hermes shell's output.
runCoreScenario(globalThis.base64ByPath).then(
  (result) => globalThis.print(JSON.stringify(result)),
  (error) => globalThis.print(JSON.stringify({ error: error.stack })),
);
