import { MAX_BACKUP_MEGABYTES, type BackupRejection } from "@lampway/core";

export function getRejectionMessage(rejection: BackupRejection): { title: string; message: string } {
  switch (rejection.cause) {
    case "tooLarge":
      return { title: "This file is too large", message: `A backup is never over ${MAX_BACKUP_MEGABYTES} MB.` };
    case "empty":
      return { title: "This file is empty", message: "Export the backup again." };
    case "notUtf8":
      return { title: "This file isn’t UTF-8 text", message: "Choose the original backup, or save it again as UTF-8." };
    case "truncated":
      return { title: "This file is incomplete or damaged", message: "Export or download the backup again." };
    case "otherFormat":
      return {
        title: "This isn’t a Lampway backup",
        message: "Look for a file whose name starts with lampway-backup.",
      };
    case "newerVersion":
      return { title: "This backup is from a newer version", message: "Update Lampway, then try again." };
    case "invalidValue":
      return { title: "Part of this backup is damaged", message: `The entry at ${rejection.path} can’t be read.` };
  }
}
