import path from 'node:path';

/** Returns the entries of a source map's `sources` that lie in the project's dev/ directory. */
export function listDevSources(
  sources: string[],
  projectDirectory: string,
): string[] {
  return sources
    .map(source =>
      path.relative(projectDirectory, path.resolve(projectDirectory, source)),
    )
    .filter(source => source.startsWith(`dev${path.sep}`));
}
