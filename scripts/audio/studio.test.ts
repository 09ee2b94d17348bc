import { openStudio } from './studio';

const clips = [{ arabic: 'بَيْتٌ', row: {} }];

test.each([
  ['no voice is given', undefined, /--voice PATH/],
  ['the voice is not there', 'absent.htsvoice', /no voice file at absent.htsvoice/],
  ['the path is a folder', __dirname, /no voice file/],
  ['the file is another one', __filename, /is not the voice with SHA-256/],
])('says so when %s', async (_case, voice, message) => {
  await expect(openStudio(clips, voice)).rejects.toThrow(message);
});
