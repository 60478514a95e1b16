"""A software WebAuthn authenticator with one discoverable ES256 credential."""

import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40
AAGUID = bytes(16)


class Authenticator:
    def __init__(self):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)
        self.origin = "https://handschlag.test"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.sign_count = 0
        self.user_handle = None

    def create_credential(self, options):
        self.user_handle = options["user"]["id"]
        numbers = self.key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: numbers.x.to_bytes(32), -3: numbers.y.to_bytes(32)}
        authenticator_data = (
            self.encode_authenticator_data(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA)
            + AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(cose_key)
        )
        attestation = encode_cbor({"fmt": "none", "attStmt": {}, "authData": authenticator_data})
        client_data = self.encode_client_data("webauthn.create", options)
        return self.build_credential(clientDataJSON=client_data, attestationObject=attestation)

    def get_credential(self, options):
        client_data = self.encode_client_data("webauthn.get", options)
        authenticator_data = self.encode_authenticator_data(options["rpId"], self.flags)
        signed_data = authenticator_data + sha256(client_data).digest()
        credential = self.build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )
        credential["response"]["userHandle"] = self.user_handle
        return credential

    def encode_client_data(self, ceremony_type, options):
        data = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(data).encode()

    def encode_authenticator_data(self, relying_party_id, flags):
        relying_party_hash = sha256(relying_party_id.encode()).digest()
        return relying_party_hash + bytes([flags]) + self.sign_count.to_bytes(4)

    def build_credential(self, **response):
        credential_id = bytes_to_base64url(self.credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }
