from typing import Literal

from pydantic import Field, SecretStr

from karwan.settings import DatabaseSettings


class MailSettings(DatabaseSettings):
    """Without `smtp_host`, mail stays queued."""

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = "Karwan <karwan@localhost>"
