import type { DirectoryAccess } from '@/platform/directories';
import type { FakeDirectoryAccess } from '../fakes/FakeDirectoryAccess';

/** Syncing Recipes with the seeded folder of that name gives a conflict and a skipped file. */
const SAMPLE_FILES = {
  'Recipes/Sourdough.md': '# Sourdough\n\n- 500 g flour\n- 380 g water\n- 90 g starter\n',
  'Recipes/Soups/Leek and potato.md': '# Leek and potato\n\n- 3 leeks\n- 4 potatoes\n',
  'Recipes/Dinner on Friday?.txt': 'Risotto, or the leek soup.\n',
  'Notes/Shopping.txt': 'Oats\nLemons\nBatteries\n',
  'Notes/Garden/Sowing dates.txt': 'Tomatoes in March, beans in May.\n',
  'Scans/Warranty.txt': 'Washing machine: five years from delivery.\n',
};

/** Fills the fake storage, and replaces the system's directory picker with a prompt. */
export function createSampleDirectoryAccess(fake: FakeDirectoryAccess): DirectoryAccess {
  for (const [path, content] of Object.entries(SAMPLE_FILES)) fake.storage.writeFile(path, content);
  // For edits from the browser's console, such as phoneStorage.writeFile('Notes/a.txt', 'text').
  Object.assign(window, { phoneStorage: fake.storage });

  return {
    async pickDirectory() {
      const paths = fake.storage
        .listEntries('')
        .filter((entry) => entry.type === 'directory')
        .map((entry) => entry.path);
      const path = window.prompt(
        `Choose a folder on the simulated phone:\n${paths.join('\n')}`,
        paths[0],
      );
      return path ? fake.grantDirectory(path) : null;
    },
    openDirectory: (bookmark) => fake.openDirectory(bookmark),
    releaseDirectory: (bookmark) => fake.releaseDirectory(bookmark),
  };
}
