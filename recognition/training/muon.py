"""The Muon optimiser. PyTorch's own takes no convolution, and is slow without bfloat16."""

from collections.abc import Iterable

import torch
from torch import Tensor, distributed

MOMENTUM = 0.95
# The quintic and step count that PyTorch documents for torch.optim.Muon.
LINEAR, CUBIC, QUINTIC, ITERATIONS = 3.4445, -4.775, 2.0315, 5
# Gives a step the size of one of AdamW's, so that both take the same learning rate.
ADAM_STEP_SIZE = 0.2


def orthogonalised(matrix: Tensor) -> Tensor:
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(ITERATIONS):
        square = matrix @ matrix.T
        matrix = LINEAR * matrix + (CUBIC * square + QUINTIC * square @ square) @ matrix
    return matrix


class Muon(torch.optim.Optimizer):
    def __init__(self, weights: Iterable[Tensor], lr: float, weight_decay: float) -> None:
        super().__init__(weights, {"lr": lr, "weight_decay": weight_decay})

    @torch.no_grad()
    def step(self) -> None:
        """Every process holds the same gradients, so each steps a share of the weights."""
        (group,) = self.param_groups
        weights = sorted(group["params"], key=Tensor.numel)
        processes = distributed.get_world_size()
        for weight in weights[distributed.get_rank() :: processes]:
            velocity = self.state[weight].setdefault("velocity", torch.zeros_like(weight))
            velocity.lerp_(weight.grad, 1 - MOMENTUM)
            direction = orthogonalised(weight.grad.lerp(velocity, MOMENTUM).flatten(1))
            size = group["lr"] * ADAM_STEP_SIZE * max(direction.shape) ** 0.5
            weight.mul_(1 - group["lr"] * group["weight_decay"])
            weight.sub_(direction.view(weight.shape), alpha=size)
        for index, weight in enumerate(weights):
            # The weights lie channels last, and only a contiguous view can be sent.
            distributed.broadcast(weight.permute(0, 2, 3, 1), index % processes)
