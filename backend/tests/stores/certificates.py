"""A certificate chain with the shape and the marker extensions of Apple's."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from handschlag.clock import get_current_time

INTERMEDIATE_MARKER_OID = "1.2.840.113635.100.6.2.1"
LEAF_MARKER_OID = "1.2.840.113635.100.6.11.1"
DER_NULL = b"\x05\x00"


@dataclass
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate

    def encode_certificate(self):
        return self.certificate.public_bytes(serialization.Encoding.DER)


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )


def create_signer(common_name, *, is_authority, issuer=None, marker_oid=None):
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
    issuer_key = issuer.key if issuer else key
    key_usage = x509.KeyUsage(
        digital_signature=True,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    authority_identifier = x509.AuthorityKeyIdentifier.from_issuer_public_key(
        issuer_key.public_key()
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_current_time() - timedelta(days=1))
        .not_valid_after(get_current_time() + timedelta(days=1))
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(authority_identifier, critical=False)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), DER_NULL)
        builder = builder.add_extension(marker, critical=False)
    return Signer(key, builder.sign(issuer_key, hashes.SHA256()))


class CertificateChain:
    def __init__(self):
        self.root = create_signer("Test Root", is_authority=True)
        self.intermediate = create_signer(
            "Test CA", is_authority=True, issuer=self.root, marker_oid=INTERMEDIATE_MARKER_OID
        )
        self.leaf = create_signer(
            "Test Store", is_authority=False, issuer=self.intermediate, marker_oid=LEAF_MARKER_OID
        )

    def sign(self, payload):
        signers = (self.leaf, self.intermediate, self.root)
        headers = {"x5c": [b64encode(signer.encode_certificate()).decode() for signer in signers]}
        return jwt.encode(payload, jwt.Key.load(self.leaf.key, "ES256"), "ES256", headers=headers)
