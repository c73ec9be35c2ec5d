# NOT RUN: no container engine was at hand. release/replicas.test.ts tests the same parts as plain processes.
# Beside this file, put model.gguf, tls/cert.pem, tls/key.pem, and a .env with PUBLIC_URL, JOIN_CODE and MODEL_API_KEY.
x-app: &app
  build: { context: .., dockerfile: deploy/Containerfile }
  restart: unless-stopped
  stop_grace_period: 30s
  depends_on: [valkey, engine]
  volumes: [models:/models]
  environment:
    PUBLIC_URL: ${PUBLIC_URL:?}
    JOIN_CODE: ${JOIN_CODE:?}
    PROXIES: 1
    VALKEY_URL: redis://valkey:6379
    MODEL_URL: http://engine:8081/v1
    MODEL_API_KEY: ${MODEL_API_KEY:?}

services:
  app-1: *app
  app-2: *app

  proxy:
    image: nginx:stable
    restart: unless-stopped
    depends_on: [app-1, app-2]
    ports: ['80:80', '443:443']
    volumes:
      - ./nginx.conf:/etc/nginx/conf.d/default.conf:ro
      - ./proxy.conf:/etc/nginx/proxy.conf:ro
      - ./tls:/tls:ro

  valkey:
    image: valkey/valkey:8
    restart: unless-stopped
    command: [valkey-server, --save, '', --appendonly, 'no']

  engine:
    image: ghcr.io/ggml-org/llama.cpp:server
    restart: unless-stopped
    command: -m /model.gguf --host 0.0.0.0 --port 8081 -c 16384 -np 4 --no-slots --no-webui --log-disable --cache-ram 0
    environment: { LLAMA_API_KEY: '${MODEL_API_KEY:?}' }
    volumes: [./model.gguf:/model.gguf:ro]

volumes:
  models:
