import { ROLE_PERMISSIONS } from './rules';

export function hasPermission(user, permission) {
  return ROLE_PERMISSIONS[user?.role]?.includes(permission) ?? false;
}

/**
 * @param {{originBranchId: string, destBranchId: string}} record A shipment or a batch.
 * @param {'origin'|'destination'} side The branch that the action belongs to.
 */
export function getSideBlocker(record, side, user) {
  if (side === 'origin') {
    return record.originBranchId === user.branchId ? null : 'origin_only';
  }
  return record.destBranchId === user.branchId ? null : 'destination_only';
}
