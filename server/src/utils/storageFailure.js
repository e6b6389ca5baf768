const STORAGE_FAILURE_CODE =
  /^(SQLITE_(BUSY|LOCKED|FULL|IOERR|READONLY|CANTOPEN|CORRUPT|NOTADB)|ENOSPC|EDQUOT|EROFS)/;

/** True if `error` comes from a full or failing disk, or from a locked or damaged database. */
export function isStorageFailure(error) {
  return STORAGE_FAILURE_CODE.test(error.code);
}
