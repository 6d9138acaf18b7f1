import { parseArgs } from 'node:util';

import { parseDirectoryArgument } from './options';
import { CommandError, runCommand } from './runCommand';
import { inspectDirectory } from '../inspect/inspectDirectory';
import { openPlaylistDocument } from '../inspect/playlistReport';

const USAGE = 'npm run inspect -- DIRECTORY [--playlist FILE] [--search QUERY]';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { playlist: { type: 'string' }, search: { type: 'string' } },
  });
  const [directory, ...extraArguments] = positionals;
  if (directory === undefined || extraArguments.length > 0) {
    throw new CommandError(`expected one directory, got ${positionals.length}. Usage: ${USAGE}`);
  }

  const report = await inspectDirectory(parseDirectoryArgument('DIRECTORY', directory), {
    playlistDocument:
      values.playlist === undefined ? undefined : openPlaylistDocument(values.playlist),
    searchQuery: values.search,
  });
  console.log(JSON.stringify(report, null, 2));
});
