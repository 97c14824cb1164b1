export function getActiveTargets(targets) {
  return targets.filter((target) => !target.archived);
}

export function getArchivedTargets(targets) {
  return targets.filter((target) => target.archived);
}

export function formatTargetTitle(target) {
  return `${target.emoji} ${target.name}`;
}
