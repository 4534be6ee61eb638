import { allTasks } from '../../src/content/catalogue';
import { withProductionBuild } from '../play/productionBuild';
import { openPreview, taskFaults } from './scenes';

const size = /^(\d+)x(\d+)$/.exec(process.argv[2] ?? '360x640');
if (!size) {
  console.error('Give the screen as WIDTHxHEIGHT, such as 390x844.');
  process.exit(2);
}

withProductionBuild(['preview'], async (browser, address) => {
  const page = await browser.newPage({
    viewport: { width: Number(size[1]), height: Number(size[2]) },
  });
  await openPreview(page, address);
  const tasks = allTasks();
  let misfits = 0;
  for (const task of tasks) {
    const faults = await taskFaults(page, task);
    faults.forEach(fault => console.log(fault));
    misfits += Number(faults.length > 0);
  }
  console.log(
    `${tasks.length - misfits} of ${tasks.length} tasks fit ${size[0]}`,
  );
  process.exitCode = Number(misfits > 0);
});
