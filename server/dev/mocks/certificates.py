"""A certificate chain shaped like Apple's, which signs App Store payloads."""

import base64
from datetime import UTC, datetime
from typing import Self

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
VALID_FROM = datetime(2026, 1, 1, tzinfo=UTC)
VALID_UNTIL = datetime(2036, 1, 1, tzinfo=UTC)


class Certificate:
    def __init__(
        self,
        name: str,
        *,
        issuer: Self | None = None,
        is_ca: bool,
        oid: str | None = None,
        valid_until: datetime = VALID_UNTIL,
    ) -> None:
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={name}")
        issuer = issuer or self
        key_usage = x509.KeyUsage(
            digital_signature=not is_ca,
            content_commitment=False,
            key_encipherment=False,
            data_encipherment=False,
            key_agreement=False,
            key_cert_sign=is_ca,
            crl_sign=is_ca,
            encipher_only=False,
            decipher_only=False,
        )
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(VALID_FROM)
            .not_valid_after(valid_until)
            .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
            .add_extension(key_usage, critical=True)
            .add_extension(
                x509.SubjectKeyIdentifier.from_public_key(self.key.public_key()), critical=False
            )
            .add_extension(
                x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer.key.public_key()),
                critical=False,
            )
        )
        if oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
            builder = builder.add_extension(marker, critical=False)
        self.der = builder.sign(issuer.key, hashes.SHA256()).public_bytes(Encoding.DER)


def create_root_certificate() -> Certificate:
    return Certificate("Test Root", is_ca=True)


class CertificateChain:
    def __init__(
        self,
        root: Certificate,
        *,
        leaf_oid: str | None = LEAF_OID,
        intermediate_oid: str | None = INTERMEDIATE_OID,
        is_intermediate_ca: bool = True,
        leaf_valid_until: datetime = VALID_UNTIL,
    ) -> None:
        intermediate = Certificate(
            "Test Intermediate", issuer=root, is_ca=is_intermediate_ca, oid=intermediate_oid
        )
        leaf = Certificate(
            "Test Leaf",
            issuer=intermediate,
            is_ca=False,
            oid=leaf_oid,
            valid_until=leaf_valid_until,
        )
        self.signing_key = leaf.key
        self.x5c = [base64.b64encode(item.der).decode() for item in (leaf, intermediate, root)]

    def sign_payload(self, payload: dict[str, object]) -> str:
        return jwt.encode(
            payload, jwt.Key.load(self.signing_key, "ES256"), headers={"x5c": self.x5c}
        )
