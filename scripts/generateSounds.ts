import { writeFileSync } from 'node:fs';

import { ALERT_SOUNDS, getSoundFileName } from '../src/entities/alertSound';
import { SOUND_DIRECTORY } from './androidProject';
import { SCORES } from './sounds/scores';
import { renderScore, SAMPLE_RATE } from './sounds/synthesis';
import { encodeWav } from './sounds/wav';

for (const { id } of ALERT_SOUNDS) {
  const filePath = `${SOUND_DIRECTORY}/${getSoundFileName(id)}`;
  writeFileSync(filePath, encodeWav(renderScore(SCORES[id]), SAMPLE_RATE));
  console.log(filePath);
}
