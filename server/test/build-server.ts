import { build } from 'tsdown';

export default async function setup(project) {
  if (project.isRootProject()) await build({ clean: false });
}
