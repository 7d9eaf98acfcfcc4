id: swift-syntax
language: swift
severity: error
message: The file has an unexpected or a missing token.
rule:
  any:
    - kind: ERROR
    # The parser inserts an empty node for a missing token, and an empty `bang` into a valid `()`.
    - kind: source_file
      has:
        stopBy: end
        regex: ^$
        not:
          any:
            - kind: bang
            - inside: { kind: bang }
