"""The media volume: `users/<user id>/<media id>`, and `temporary/` for unfinished uploads."""

import os
import shutil
from collections.abc import Iterable
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

DIRECTORY_MODE = 0o700


def sync_directory(directory: Path) -> None:
    """Make the entries of `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class MediaStorage:
    """Methods that access the disk block, so services call them in a worker thread."""

    def __init__(self, root_directory: Path) -> None:
        self._users_directory = root_directory / "users"
        self._temporary_directory = root_directory / "temporary"
        for directory in (self._users_directory, self._temporary_directory):
            directory.mkdir(DIRECTORY_MODE, parents=True, exist_ok=True)

    def get_path(self, user_id: UUID, media_id: str) -> Path:
        return self._get_user_directory(user_id) / media_id

    def create_temporary_path(self) -> Path:
        return self._temporary_directory / uuid4().hex

    def install_file(self, temporary_path: Path, user_id: UUID, media_id: str) -> None:
        user_directory = self._get_user_directory(user_id)
        if not user_directory.exists():
            user_directory.mkdir(DIRECTORY_MODE, exist_ok=True)
            sync_directory(self._users_directory)
        temporary_path.replace(user_directory / media_id)
        sync_directory(user_directory)

    def read_file_sizes(self, user_id: UUID) -> dict[str, int]:
        """Map media ids to byte counts. The caller holds the account's lock."""
        try:
            with os.scandir(self._get_user_directory(user_id)) as entries:
                return {entry.name: entry.stat().st_size for entry in entries}
        except FileNotFoundError:
            return {}

    def delete_files(self, user_id: UUID, media_ids: Iterable[str]) -> None:
        for media_id in media_ids:
            self.get_path(user_id, media_id).unlink(missing_ok=True)

    def delete_user_directory(self, user_id: UUID) -> None:
        user_directory = self._get_user_directory(user_id)
        if user_directory.exists():
            shutil.rmtree(user_directory)

    def delete_temporary_files(self, modified_before: datetime) -> None:
        for path in self._temporary_directory.iterdir():
            # An upload may finish between the listing and `stat`.
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < modified_before.timestamp():
                    path.unlink()

    def _get_user_directory(self, user_id: UUID) -> Path:
        return self._users_directory / str(user_id)
