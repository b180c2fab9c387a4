import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from fernmark_api.config import Settings
from fernmark_api.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10
DEFAULT_LANGUAGE = "en"
SUBJECT_AND_BODY_BY_LANGUAGE = {
    "en": (
        "Your Fernmark sign-in code",
        "Your code is {code}\n\n"
        "Enter it in Fernmark within {minutes} minutes.\n"
        "If you didn’t ask for it, you can ignore this email.",
    ),
    "fr": (
        "Votre code de connexion Fernmark",
        "Votre code est {code}\n\n"
        "Saisissez-le dans Fernmark d’ici {minutes} minutes.\n"
        "Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.",
    ),
    "de": (
        "Dein Anmeldecode für Fernmark",
        "Dein Code lautet {code}\n\n"
        "Gib ihn innerhalb von {minutes} Minuten in Fernmark ein.\n"
        "Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.",
    ),
    "it": (
        "Il tuo codice di accesso a Fernmark",
        "Il tuo codice è {code}\n\n"
        "Inseriscilo in Fernmark entro {minutes} minuti.\n"
        "Se non l’hai richiesto, puoi ignorare questa email.",
    ),
}


def choose_language(accept_language: str) -> str:
    """Return the first supported language that the header value `accept_language` lists."""
    languages = (tag.strip()[:2].lower() for tag in accept_language.split(","))
    return next(
        (language for language in languages if language in SUBJECT_AND_BODY_BY_LANGUAGE),
        DEFAULT_LANGUAGE,
    )


def build_code_message(
    *, sender: str, recipient: str, code: str, lifetime_minutes: int, language: str
) -> EmailMessage:
    subject, body = SUBJECT_AND_BODY_BY_LANGUAGE[language]
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(body.format(code=code, minutes=lifetime_minutes), cte="quoted-printable")
    return message


def connect_to_smtp(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        tls_context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def send_message(settings: Settings, message: EmailMessage, recipient: str) -> None:
    """Block until the SMTP server accepts `message`, or raise `mail_unavailable`."""
    try:
        with connect_to_smtp(settings) as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            # The To header decodes RFC 2047 encoded words, which could name another mailbox.
            connection.send_message(message, to_addrs=[recipient])
    except OSError as error:
        # The text of an SMTP reply may quote the recipient, so only its status is logged.
        status = getattr(error, "smtp_code", error.errno)
        logger.error("SMTP delivery failed: %s, status %s", type(error).__name__, status)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed") from error
