telemetry: off
# The recommended rules, with every warning as an error.
extends: [recommended-strict]
rules:
  # The contract has no license apart from the repository's.
  info-license: off
  info-license-strict: off
