import {
    describeAttachedBackup,
    withAttachedBackup,
} from "../../Database/Backup/restoreDifference";
import { applyAttachedBackup } from "../../Database/Backup/restoreWriter";
import { getDataRevision } from "../../Database/deviceStateRepository";
import { clearUndoData } from "../../Database/Import/importHistoryRepository";
import { selectBackupFiles } from "../../Domain/backupFileNames";
import { createSerialQueue } from "../../Domain/createSerialQueue";
import { UserFacingError } from "../../Domain/errors";
import { assertDestinationReady, explainFailure } from "./backupErrors";
import { saveBackup } from "./saveBackup";
import { createTemporaryFile } from "./temporaryFiles";
import { validateBackupFile } from "./validateBackupFile";

const UNDO_COPY_COUNT = 5;
const OPEN_FAILURE_MESSAGE = "The backup could not be opened.";
const APPLY_FAILURE_MESSAGE = "The backup could not be restored.";

/** Lists, checks and applies backups. Every call rejects with a `UserFacingError`. */
export const createRestorer = ({ platform, database, externalFlows, targets }) => {
    // Only one backup can be attached at a time.
    const enqueue = createSerialQueue();

    const listBackups = targetId =>
        explainFailure(targetId, "The backups could not be listed.", async () => {
            assertDestinationReady(await targets[targetId].getDestination(), targetId);
            const files = selectBackupFiles(await targets[targetId].listFiles());
            return files.map(file => ({ ...file, targetId }));
        });

    const pruneUndoCopies = async newestName => {
        const olderCopies = (await listBackups("undo")).filter(file => file.name !== newestName);
        for (const file of olderCopies.slice(UNDO_COPY_COUNT - 1)) {
            await targets.undo.removeFile(file);
        }
    };

    const applyBackup = async copy => {
        const { fileName, dataRevision } = await saveBackup({ platform, database }, targets.undo);
        const undoBackup = (await listBackups("undo")).find(file => file.name === fileName);
        await withAttachedBackup(database, copy.path, async () => {
            try {
                await database.transaction(async transaction => {
                    // A record that arrived after the undo copy was made could not be brought back.
                    if ((await getDataRevision(transaction)) !== dataRevision) {
                        throw new UserFacingError(
                            "changed-meanwhile",
                            "New changes arrived just now. Try again.",
                        );
                    }
                    await applyAttachedBackup(transaction);
                    // Undoing an earlier import would now change the restored records.
                    await clearUndoData(transaction);
                });
            } catch (error) {
                await targets.undo.removeFile(undoBackup);
                throw error;
            }
        });
        // The restore has succeeded; the next one removes what stays here.
        await pruneUndoCopies(fileName).catch(() => {});
        return undoBackup;
    };

    const prepareCopy = (targetId, writeCopy) =>
        explainFailure(targetId, OPEN_FAILURE_MESSAGE, async () => {
            const copy = createTemporaryFile(platform);
            try {
                await writeCopy(copy.path);
                await validateBackupFile(platform, copy);
                const summary = await enqueue(() =>
                    withAttachedBackup(database, copy.path, () => describeAttachedBackup(database)),
                );
                return {
                    summary,
                    apply: () =>
                        enqueue(() =>
                            explainFailure("undo", APPLY_FAILURE_MESSAGE, () => applyBackup(copy)),
                        ),
                    discard: () => enqueue(copy.remove),
                };
            } catch (error) {
                await copy.remove();
                throw error;
            }
        });

    return {
        /** Resolves to `{targetId, name, size, createdAt}` for each backup, newest first. */
        listBackups,

        /** Resolves to a picked `{name, size, path}`, which has no `targetId`, or null on cancel. */
        pickBackupFile: () =>
            explainFailure("local", OPEN_FAILURE_MESSAGE, () =>
                externalFlows.run(() => platform.filePicker.pickFile()),
            ),

        /**
         * Fetches and checks a listed or picked `backup` without changing anything. Resolves to its
         * `summary` (see `describeAttachedBackup`), `apply()`, which restores it and resolves to the
         * backup that undoes the restore, and `discard()`, to be called last in any case.
         */
        prepareRestore: backup =>
            prepareCopy(backup.targetId ?? "local", path =>
                backup.targetId
                    ? targets[backup.targetId].loadFile(backup, path)
                    : platform.files.move(backup.path, path),
            ),

        waitUntilIdle: () => enqueue(() => {}),
    };
};
