import { existsSync, readFileSync } from 'node:fs';

import { ALERT_SOUNDS, getSoundFileName } from '../../src/entities/alertSound';
import { SOUND_DIRECTORY } from '../androidProject';
import { listFiles } from '../files';
import { getAppTarget, listBuildPhaseFiles, openXcodeProject } from '../iosProject';
import { readWavDurationSeconds } from '../sounds/wav';

/** iOS plays its default sound in place of one that is this long or longer. */
const DURATION_LIMIT_SECONDS = 30;

const checkSoundFile = (filePath: string, resourcePaths: string[]): string[] => {
  if (!existsSync(filePath)) return [`${filePath} does not exist. Run npm run sounds.`];
  if (!resourcePaths.includes(filePath)) return [`${filePath} is not in the app target's Resources build phase.`];

  const durationSeconds = readWavDurationSeconds(readFileSync(filePath));
  return durationSeconds !== null && durationSeconds < DURATION_LIMIT_SECONDS
    ? []
    : [`${filePath} is not a linear PCM WAV file shorter than ${DURATION_LIMIT_SECONDS} seconds.`];
};

/** Both platforms package exactly the sounds of `ALERT_SOUNDS`, in a format that a notification can play. */
export const checkSounds = (): string[] => {
  const expectedPaths = ALERT_SOUNDS.map(({ id }) => `${SOUND_DIRECTORY}/${getSoundFileName(id)}`);
  const resourcePaths = listBuildPhaseFiles(getAppTarget(openXcodeProject()).getResourcesBuildPhase());

  return [
    ...expectedPaths.flatMap((filePath) => checkSoundFile(filePath, resourcePaths)),
    ...listFiles(SOUND_DIRECTORY, '.wav')
      .filter((filePath) => !expectedPaths.includes(filePath))
      .map((filePath) => `${filePath} is not in ALERT_SOUNDS.`),
  ];
};
